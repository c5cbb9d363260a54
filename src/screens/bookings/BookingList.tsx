export function BookingList() {
  return null;
}
