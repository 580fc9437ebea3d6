export const notificationScreens = <></>;
