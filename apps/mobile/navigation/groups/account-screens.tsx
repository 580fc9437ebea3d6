export const accountScreens = <></>;
