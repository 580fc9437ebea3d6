export const moderationScreens = <></>;
