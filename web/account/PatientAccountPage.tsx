export const PatientAccountPage = () => null;
