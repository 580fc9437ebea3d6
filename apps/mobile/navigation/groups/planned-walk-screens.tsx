export const plannedWalkScreens = <></>;
