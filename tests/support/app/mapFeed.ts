import {intersectionWith, isEqual, sumBy} from 'es-toolkit';
import {deleteApp} from 'firebase/app';
import {createElement, useLayoutEffect} from 'react';
import {Provider} from 'react-redux';
import {create} from 'react-test-renderer';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {getEnclosingBounds, offsetPosition} from '../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../domain/schemas/common';
import {NO_FILTER} from '../../../src/hooks/map/mapBikes';
import {type MapFeed, useMapFeed} from '../../../src/hooks/map/useMapFeed';
import {UserContext} from '../../../src/hooks/useUser';
import {baseApi} from '../../../src/redux/api/baseApi';
import {createAppStore, type RootState} from '../../../src/redux/store';
import type {MapMarker} from '../../../src/services/mapView';
import {buildUser} from '../builders/user';
import type {TestBackend} from '../server/backend';
import {waitUntil} from '../waitUntil';
import {connectFirebaseClient} from './firebaseClient';

const NO_FOCUS = {
  fleetId: null,
  selectedBike: null,
  ownMarker: null,
  hasOpenRide: false,
};
const CELL_SOURCES = ['bikes', 'parkingAreas', 'zones'];
/** The emulator scans the whole fleet for each query, which takes minutes in a large city. */
const LOAD_TIMEOUT_MS = 600_000;
const INDEX_ENTRIES_PER_COUNT_READ = 1000;
const RENDERER_OPTIONS = {
  createNodeMock: () => null,
  unstable_isConcurrent: true,
};

interface FeedRecorderProps {
  viewBounds: Bounds;
  focusedFleetId: string | null;
}

interface QueryResult {
  id: string;
  /** FleetAccess, summaries, fleets, operators and pricing. */
  isFleetData: boolean;
  readCount: number;
  byteCount: number;
}

export type MountedMapFeed = Awaited<ReturnType<typeof mountMapFeed>>;

/** A portrait view, twice as high as `widthMeters`. */
export function createView(center: Position, widthMeters: number): Bounds {
  return getEnclosingBounds(
    [-widthMeters, widthMeters].map(northMeters =>
      offsetPosition(center, {eastMeters: northMeters / 2, northMeters}),
    ),
  );
}

/** The markers that mount, re-render or unmount. A replaced marker counts once. */
function countChangedMarkers(before: MapMarker[], after: MapMarker[]): number {
  const unchangedCount = intersectionWith(after, before, isEqual).length;
  return Math.max(before.length, after.length) - unchangedCount;
}

/** Runs the app's `useMapFeed` and store, without a screen, on a new Firebase client. */
export async function mountMapFeed(backend: TestBackend) {
  // Listeners update the feed at times that no act() scope can anticipate.
  Object.assign(globalThis, {
    IS_REACT_ACT_ENVIRONMENT: false,
    IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
  });
  const user = buildUser();
  const device = createFakeDevice(backend);
  const firebase = await connectFirebaseClient(backend, {userId: user.id});
  const renderNothing = () => null;
  const {store, persistor} = createAppStore({
    ...device,
    firebase,
    CardEntryPage: renderNothing,
    MapView: renderNothing,
    PlatformPayButton: renderNothing,
    QrScanner: renderNothing,
  });
  await waitUntil(() => persistor.getState().bootstrapped);

  const nowMs = device.clock.getCurrentTimeMs();
  let countedIds: string[] = [];
  let commits: {feed: MapFeed; viewBounds: Bounds; committedAt: number}[] = [];
  const renderer = create(createElement(renderNothing), RENDERER_OPTIONS);

  function FeedRecorder({viewBounds, focusedFleetId}: FeedRecorderProps) {
    const feed = useMapFeed({
      viewBounds,
      filter: NO_FILTER,
      focus: {...NO_FOCUS, fleetId: focusedFleetId},
      nowMs,
      isActive: true,
    });
    useLayoutEffect(() => {
      commits.push({feed, viewBounds, committedAt: performance.now()});
    });
    return null;
  }

  /** The results that have arrived since the last call. */
  function takeNewResults(): QueryResult[] {
    const results = listQueryResults(store.getState());
    const newResults = results.filter(({id}) => !countedIds.includes(id));
    countedIds = results.map(({id}) => id);
    return newResults;
  }

  return {
    /** Resolves once everything in `viewBounds` has loaded. */
    async showView(viewBounds: Bounds, focusedFleetId: string | null = null) {
      commits = [];
      const startedAt = performance.now();
      const children = createElement(
        UserContext,
        {value: user},
        createElement(FeedRecorder, {viewBounds, focusedFleetId}),
      );
      renderer.update(createElement(Provider, {store, children}));
      const loaded = await waitUntil(
        () =>
          commits.find(
            commit =>
              commit.viewBounds === viewBounds && hasLoaded(commit.feed),
          ),
        LOAD_TIMEOUT_MS,
      );
      const firstPins = commits.find(({feed}) => feed.hasBikes);
      const results = takeNewResults();
      const fleetResults = results.filter(({isFleetData}) => isFleetData);
      return {
        ...loaded.feed,
        readCount: sumBy(results, result => result.readCount),
        fleetReadCount: sumBy(fleetResults, result => result.readCount),
        fleetByteCount: sumBy(fleetResults, result => result.byteCount),
        firstPinsMs: (firstPins ?? loaded).committedAt - startedAt,
        allPinsMs: loaded.committedAt - startedAt,
      };
    },
    /** Runs `writeChange`, and counts the markers that it changes. */
    async countMarkersChangedBy(writeChange: () => Promise<unknown>) {
      const {feed} = await waitUntil(() => commits.at(-1));
      await writeChange();
      return waitUntil(
        () =>
          countChangedMarkers(feed.markers, commits.at(-1)?.feed.markers ?? []),
        LOAD_TIMEOUT_MS,
      );
    },
    async getStoredByteCount() {
      await persistor.flush();
      const row = await device.storage.getItem('persist:mapCache');
      return Buffer.byteLength(row ?? '');
    },
    async unmount() {
      renderer.unmount();
      store.dispatch(baseApi.util.resetApiState());
      await deleteApp(firebase.auth.app);
    },
  };
}

function hasLoaded({status, markers}: MapFeed): boolean {
  return (
    status === 'ready' &&
    markers.every(
      ({appearance}) =>
        appearance.kind !== 'fleet' || appearance.bikeCount !== null,
    )
  );
}

/**
 * Firestore bills an empty result as one read. Each cell counts as its own query,
 * which is an upper bound for a listener on several.
 */
function listQueryResults({api, mapFeed, mapCache}: RootState): QueryResult[] {
  const listenerResults = Object.entries(mapFeed).flatMap(([source, entries]) =>
    Object.entries<{documents?: object[]}>(entries).map(
      ([key, {documents = []}]) => ({
        id: `${source}/${key}`,
        isFleetData: !CELL_SOURCES.includes(source),
        readCount: Math.max(1, documents.length),
        byteCount: Buffer.byteLength(JSON.stringify(documents)),
      }),
    ),
  );
  const countResults = Object.values(api.queries)
    .filter(query => query?.endpointName === 'countAvailableBikes')
    .map(query => ({
      id: String(query?.requestId),
      isFleetData: false,
      // The second query counts expired reservations.
      readCount: sumBy(
        Object.values(query?.data ?? {}).map(Number),
        count =>
          Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_COUNT_READ)) + 1,
      ),
      byteCount: 0,
    }));
  const accessResult = {
    id: 'fleetAccess',
    isFleetData: true,
    readCount: Math.max(1, mapCache.grantedFleetIds.length),
    byteCount: 0,
  };
  return [...listenerResults, ...countResults, accessResult];
}
