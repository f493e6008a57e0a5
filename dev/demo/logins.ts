const password = 'molaro-demo';

export const logins = {
  patient: { email: 'andrei@example.com', password },
  dentist: { email: 'ioana@example.com', password },
};
