export const savedPlaceScreens = <></>;
