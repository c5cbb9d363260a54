import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Firestore, Query} from 'firebase/firestore';
import type {z} from 'zod';
import type {FleetCell} from '../../../domain/fleet/fleetListing';
import type {Unsubscribe} from '../../services/device';
import {defineListener} from './listeners';
import {type SnapshotObserver, watchQuery} from './snapshots';

interface CellQuery<Model> {
  schema: z.ZodType<Model>;
  /** Splits `cells` into batches, each of which one query can read. */
  groupCells(cells: string[]): string[][];
  getQuery(firestore: Firestore, fleetId: string, cells: string[]): Query;
  isInCell(document: Model, cell: string): boolean;
}

interface Batch<Model> {
  cells: string[];
  /** Undefined until the first server snapshot. */
  documents?: Model[];
  unsubscribe: Unsubscribe;
}

/**
 * An endpoint whose value follows one cell of a fleet. Cells that are requested
 * together share Firestore listeners, each of which costs the rules' look-ups.
 */
export function defineCellListener<Model>(cellQuery: CellQuery<Model>) {
  const getCellWatcher = weakMapMemoize(
    (firestore: Firestore, fleetId: string) =>
      createCellWatcher(cellQuery, firestore, fleetId),
  );
  return defineListener<Model[], FleetCell>(
    (firestore, {fleetId, cell}, observer) =>
      getCellWatcher(firestore, fleetId).watchCell(cell, observer),
  );
}

/** A batch stays open while any of its cells has an observer, so a pan reads no cell twice. */
function createCellWatcher<Model>(
  {schema, groupCells, getQuery, isInCell}: CellQuery<Model>,
  firestore: Firestore,
  fleetId: string,
) {
  const observersByCell = new Map<string, SnapshotObserver<Model[]>>();
  const batchesByCell = new Map<string, Batch<Model>>();

  function notifyObserver(cell: string) {
    const documents = batchesByCell.get(cell)?.documents;
    if (documents) {
      observersByCell
        .get(cell)
        ?.onValue(documents.filter(document => isInCell(document, cell)));
    }
  }

  function startBatch(cells: string[]) {
    const batch: Batch<Model> = {
      cells,
      unsubscribe: watchQuery(getQuery(firestore, fleetId, cells), schema, {
        onValue(documents) {
          batch.documents = documents;
          cells.forEach(notifyObserver);
        },
        onError() {
          stopBatch(batch);
          cells.forEach(cell => observersByCell.get(cell)?.onError());
        },
      }),
    };
    cells.forEach(cell => batchesByCell.set(cell, batch));
  }

  function stopBatch({cells, unsubscribe}: Batch<Model>) {
    unsubscribe();
    cells.forEach(cell => batchesByCell.delete(cell));
  }

  function startMissingBatches() {
    const newCells = [...observersByCell.keys()].filter(
      cell => !batchesByCell.has(cell),
    );
    groupCells(newCells).forEach(startBatch);
  }

  function watchCell(
    cell: string,
    observer: SnapshotObserver<Model[]>,
  ): Unsubscribe {
    observersByCell.set(cell, observer);
    notifyObserver(cell);
    // The other cells of the view are requested before this timer fires.
    const timer = setTimeout(startMissingBatches, 0);
    return () => {
      clearTimeout(timer);
      observersByCell.delete(cell);
      const batch = batchesByCell.get(cell);
      if (batch?.cells.every(batchCell => !observersByCell.has(batchCell))) {
        stopBatch(batch);
      }
    };
  }

  return {watchCell};
}
