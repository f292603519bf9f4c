export const exactAlarmSettings: (() => Promise<unknown>) | null = null;
