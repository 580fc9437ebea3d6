export const lostDogScreens = <></>;
