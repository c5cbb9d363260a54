export function useRideBackgroundTasks(): void {}
