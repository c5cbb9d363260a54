export function ActiveRideCard() {
  return null;
}
