import { createStore, type StoreApi } from 'zustand';

interface PreparationState {
  /** Each resolves after its field has taken the new value, or to false when it has failed. */
  preparations: Promise<boolean>[];
  isSubmitWaiting: boolean;
}

/** The `control` of a form, which its fields, its screen and its submit function all receive. */
type FormControl = object;

const storesByControl = new WeakMap<FormControl, StoreApi<PreparationState>>();

/** Tracks the values of a form that are still being prepared, such as a photo's compression. */
export function getPreparationStore(control: FormControl): StoreApi<PreparationState> {
  const store =
    storesByControl.get(control) ??
    createStore<PreparationState>(() => ({ preparations: [], isSubmitWaiting: false }));
  storesByControl.set(control, store);
  return store;
}

export async function trackPreparation(
  control: FormControl,
  preparation: Promise<boolean>,
): Promise<void> {
  const { setState } = getPreparationStore(control);
  setState(({ preparations }) => ({ preparations: [...preparations, preparation] }));
  await preparation.finally(() => {
    setState(({ preparations }) => ({
      preparations: preparations.filter((other) => other !== preparation),
    }));
  });
}

/** Resolves to false when a preparation has failed, so that the form is not saved without it. */
export async function waitForPreparations(control: FormControl): Promise<boolean> {
  const { getState, setState } = getPreparationStore(control);
  const { preparations } = getState();
  if (preparations.length === 0) return true;
  setState({ isSubmitWaiting: true });
  const results = await Promise.all(preparations).finally(() => {
    setState({ isSubmitWaiting: false });
  });
  return results.every(Boolean);
}
