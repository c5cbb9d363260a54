import type {Dependencies} from '../../functions/src/core/dependencies';

export type FormField =
  | {kind: 'hidden'; name: string; value: string}
  | {kind: 'text'; name: string; label: string; value?: string}
  | {
      kind: 'select';
      name: string;
      label: string;
      options: {value: string; label: string}[];
    };

/** One card of the page. Every string is plain text. */
export interface OperatorForm {
  title: string;
  details?: string[];
  jpegImages?: Uint8Array[];
  fields: FormField[];
  /** `action` is a key of the section's `actions`. */
  buttons: {action: string; label: string}[];
}

export interface OperatorSection {
  /** The section's URL path. */
  id: string;
  title: string;
  loadForms(dependencies: Dependencies): Promise<OperatorForm[]>;
  /** Each receives the submitted fields at `POST /<id>/<action>` and validates them. */
  actions: Record<
    string,
    (dependencies: Dependencies, fields: unknown) => Promise<unknown>
  >;
}
