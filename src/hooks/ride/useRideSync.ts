export function useRideSync(): void {}
