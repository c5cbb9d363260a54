export function useBookingReminders(): void {}
