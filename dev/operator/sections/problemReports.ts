import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {formatProblemCategory} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {idSchema} from '../../../domain/schemas/common';
import type {ProblemReport} from '../../../domain/schemas/support';
import {loadAttachedJpegs} from '../../../functions/src/data/photos';
import {getProblemReportsRef} from '../../../functions/src/data/support';
import type {OperatorForm, OperatorSection} from '../operatorSection';

const MAX_REPORT_COUNT = 50;

const fieldsSchema = z.object({reportId: idSchema});

export const problemReportSection: OperatorSection = {
  id: 'problem-reports',
  title: 'Problem reports',

  async loadForms({firestore}) {
    const {docs} = await getProblemReportsRef(firestore)
      .where('state', 'in', ['sent', 'forwarded'])
      .orderBy('createdAt', 'desc')
      .limit(MAX_REPORT_COUNT)
      .get();
    return Promise.all(
      docs.map(report => loadReportForm(firestore, report.data())),
    );
  },

  actions: {
    resolveReport({firestore}, fields) {
      return getProblemReportsRef(firestore)
        .doc(fieldsSchema.parse(fields).reportId)
        .update({state: 'resolved'});
    },
  },
};

async function loadReportForm(
  firestore: Firestore,
  report: ProblemReport,
): Promise<OperatorForm> {
  return {
    title: `${formatProblemCategory(DEFAULT_LOCALE, report.category)} (${report.state})`,
    details: [`${report.fleetName}, bike ${report.bikeCode}`, report.text],
    jpegImages: await loadAttachedJpegs(firestore, report.photoUrl),
    fields: [{kind: 'hidden', name: 'reportId', value: report.id}],
    buttons: [{action: 'resolveReport', label: 'Mark as resolved'}],
  };
}
