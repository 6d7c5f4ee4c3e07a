// Binds an editor session to react-hook-form, which runs validation and holds the errors.
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';

import type { EditorSession } from '@/services/editor/session';

/** By field id. The form has no values of its own: the session holds the inputs. */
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
  const { trigger, getFieldState } = form;

  useEffect(() => {
    let known = session.draft.get().inputs;
    return session.draft.subscribe(() => {
      const [before, { inputs }] = [known, session.draft.get()];
      known = inputs;
      for (const { id } of session.fields) {
        // An error clears as it is fixed, but none appears before Save.
        if (before[id] !== inputs[id] && getFieldState(id).invalid) void trigger(id);
      }
    });
  }, [session, trigger, getFieldState]);

  return form;
}
