export const eventScreens = <></>;
