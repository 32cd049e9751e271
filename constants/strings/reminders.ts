export const reminders = { channelName: 'Lembretes de treino' } as const;
