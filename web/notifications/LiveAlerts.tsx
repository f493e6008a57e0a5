export const LiveAlerts = () => null;
