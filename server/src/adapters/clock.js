export const systemClock = { getTime: () => new Date() };
