import type {DialerService} from '../../src/services/device';

interface FakeDialer extends DialerService {
  /** The argument of each `dialNumber` call, oldest first. */
  getDialedNumbers(): string[];
}

export function createFakeDialer(): FakeDialer {
  const dialedNumbers: string[] = [];
  return {
    async dialNumber(phoneNumber) {
      dialedNumbers.push(phoneNumber);
    },
    getDialedNumbers: () => [...dialedNumbers],
  };
}
