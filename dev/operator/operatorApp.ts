import express from 'express';
import {z} from 'zod';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {renderOperatorPage} from './renderOperatorPage';
import {accountSections} from './sections/account';
import {fleetAccessSection} from './sections/fleetAccess';
import {paymentSections} from './sections/payments';
import {rideSections} from './sections/rides';
import {supportSections} from './sections/support';

const sections = [
  ...paymentSections,
  ...rideSections,
  ...accountSections,
  ...supportSections,
  fleetAccessSection,
];

/** Simulates the tools of operators and support staff. */
export function createOperatorApp(dependencies: Dependencies) {
  const app = express().use(express.urlencoded());
  app.get('/', (_request, response) =>
    response.redirect(`/${sections[0]?.id}`),
  );

  for (const {id: sectionId, loadForms, actions} of sections) {
    app.get(`/${sectionId}`, async (request, response) => {
      const forms = await loadForms(dependencies);
      const statusMessage = 'saved' in request.query ? 'Saved.' : null;
      response.send(
        renderOperatorPage({sections, sectionId, forms, statusMessage}),
      );
    });

    for (const [action, runAction] of Object.entries(actions)) {
      app.post(`/${sectionId}/${action}`, async (request, response) => {
        try {
          await runAction(dependencies, request.body);
          response.redirect(303, `/${sectionId}?saved`);
        } catch (error) {
          const forms = await loadForms(dependencies);
          const statusMessage =
            error instanceof z.ZodError ? z.prettifyError(error) : `${error}`;
          response
            .status(400)
            .send(
              renderOperatorPage({sections, sectionId, forms, statusMessage}),
            );
        }
      });
    }
  }
  return app;
}
