export const useNotificationServices = () => {};
