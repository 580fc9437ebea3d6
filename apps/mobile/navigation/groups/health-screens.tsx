export const healthScreens = <></>;
