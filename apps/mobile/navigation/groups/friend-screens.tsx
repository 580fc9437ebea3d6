export const friendScreens = <></>;
