export const adoptionScreens = <></>;
