import {screen, waitFor} from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../../support/app/app';
import {flushAppStorage} from '../../support/app/map';
import {buildTariff} from '../../support/builders/fleet';
import {setUpBackend} from '../../support/server/backend';
import {seedCoupon} from '../../support/server/payments';
import {getPositionEast} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';

const backend = setUpBackend();

beforeEach(async () => {
  await seedUser(backend);
  await seedFleet(backend, {
    bikes: [{...getPositionEast(50), batteryPct: 48, rangeMeters: 13_400}],
  });
});

/** Its e-bike is 900 m away, and costs $3.85 for 15 minutes after a coupon and tax. */
async function seedCheaperFleet(
  overrides: Parameters<typeof seedFleet>[1] = {},
) {
  await seedFleet(backend, {
    operator: {id: 'operator-2', taxRatePct: 10},
    fleet: {id: 'fleet-2', name: 'Haulo'},
    bikes: [
      {qrCode: '20001', ...getPositionEast(900)},
      {qrCode: '20002', status: 'maintenance'},
    ],
    ...overrides,
  });
  await seedCoupon(backend, 'rider', {
    operatorId: 'operator-2',
    amountOffCents: 200,
  });
}

async function openList() {
  const device = await launchApp(backend, {userId: 'rider'});
  await pressButton('Cheapest nearby');
  return device;
}

function expectRows(...expectedTexts: RegExp[]) {
  return waitFor(() => {
    const rows = screen.getAllByRole('button', {name: /bike \d+$/});
    expect(rows).toHaveLength(expectedTexts.length);
    expectedTexts.forEach((text, index) =>
      expect(rows[index]).toHaveTextContent(text),
    );
  });
}

it('sorts the available bikes of all operators by price after coupons and tax', async () => {
  await seedCheaperFleet();
  await openList();

  await pressButton('30 min');

  await expectRows(/20001\$8\.80.*With SPRING10/, /04217\$10\.00/);
});

it('sorts by distance on the Nearest tab', async () => {
  await seedCheaperFleet();
  await openList();

  await pressTab('Nearest');

  await expectRows(/04217\$5\.5050 m/, /20001\$3\.85900 m/);
});

it('compares a block tariff at its published price, which includes tax', async () => {
  await seedFleet(backend, {
    operator: {id: 'operator-2', taxRatePct: 20, pricesIncludeTax: true},
    fleet: {id: 'fleet-2'},
    pricing: {unlockFeeCents: 0, tariff: buildTariff()},
    bikes: [{qrCode: '20001'}],
  });
  await openList();

  await pressButton('30 min');

  await expectRows(/20001\$2\.00/, /04217\$10\.00/);
});

it('shows the range beside the battery in 14 points', async () => {
  await openList();

  expect(await screen.findByText('48% · about 13 km')).toHaveStyle({
    fontSize: 14,
  });
});

it('marks the bikes of a fleet with requiresId', async () => {
  await seedCheaperFleet({fleet: {id: 'fleet-2', requiresId: true}});

  await openList();

  await expectRows(/20001.*Needs ID/, /04217(?!.*Needs ID)/);
});

it('applies the fleet filter of the map until Show all is pressed', async () => {
  await seedCheaperFleet();
  await launchApp(backend, {userId: 'rider'});
  await pressButton('Haulo');

  await pressButton('Cheapest nearby');
  await expectRows(/20001/);

  await pressButton('Show all');
  await expectRows(/20001/, /04217/);
});

it('applies the type filter of the map', async () => {
  await seedCheaperFleet({
    bikes: [{qrCode: '70001', type: 'cargo', ...getPositionEast(900)}],
  });
  await launchApp(backend, {userId: 'rider'});
  await pressControl('radio', 'Cargo bike');

  await pressButton('Cheapest nearby');

  await expectRows(/70001/);
});

it('opens the Bike Sheet of a row', async () => {
  await seedCheaperFleet();
  await openList();

  await pressButton('E-bike 20001');

  expect(
    await screen.findByRole('heading', {name: 'E-bike 20001'}),
  ).toBeOnTheScreen();
});

it('captions the prices as before coupons after an offline restart', async () => {
  await seedCheaperFleet();
  const device = await openList();
  await screen.findByText(
    'Prices are for 15 minutes, after tax and your coupons.',
  );
  await screen.findByText('$3.85');
  await flushAppStorage();

  device.network.setMode('offline');
  await restartApp(backend, device);
  await pressButton('Cheapest nearby');

  await expectRows(/04217\$5\.50/, /20001\$6\.05/);
  expect(
    screen.getByText(
      'Prices are for 15 minutes, after tax and before any coupons.',
    ),
  ).toBeOnTheScreen();
});
