// Binds an editor session to react-hook-form, which owns validation and per-field rendering.
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';

import type { EditorSession } from '@/services/editor/session';

/** By field id. The session holds the inputs; the form holds a copy to validate and watch. */
export type ItemForm = Record<string, unknown>;

function resolverFor(session: EditorSession): Resolver<ItemForm> {
  // Built for each run, since a detail may have been added.
  return (values, context, options) => {
    const { errors } = session.read();
    const shape = session.fields.map(({ id }) => [
      id,
      yup
        .mixed()
        .nullable()
        .test(
          'field',
          () => errors[id],
          () => !errors[id],
        ),
    ]);
    return (yupResolver(yup.object(Object.fromEntries(shape))) as Resolver<ItemForm>)(
      values,
      context,
      options,
    );
  };
}

export function useItemForm(session: EditorSession): UseFormReturn<ItemForm> {
  const form = useForm<ItemForm>({ resolver: resolverFor(session), shouldFocusError: false });
  const { setValue, getFieldState } = form;

  useEffect(() => {
    let known = session.draft.get().inputs;
    return session.draft.subscribe(() => {
      const [before, { inputs }] = [known, session.draft.get()];
      known = inputs;
      for (const field of session.fields.filter(({ id }) => before[id] !== inputs[id])) {
        // An error clears as it is fixed, but none appears before Save.
        setValue(field.id, session.inputOf(field), {
          shouldValidate: getFieldState(field.id).invalid,
        });
      }
    });
  }, [session, setValue, getFieldState]);

  return form;
}
