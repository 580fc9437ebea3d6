export const sitRequestScreens = <></>;
