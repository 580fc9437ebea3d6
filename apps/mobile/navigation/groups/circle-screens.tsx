export const circleScreens = <></>;
