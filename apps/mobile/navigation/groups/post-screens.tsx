export const postScreens = <></>;
