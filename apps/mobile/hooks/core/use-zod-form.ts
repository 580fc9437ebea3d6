import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { toCallableError } from '../../lib/firebase/errors';
import { getErrorMessage } from '../../lib/i18n/error-message';
import { getValidationMessage } from '../../lib/i18n/validation-message';
import { waitForPreparations } from './form-preparations';
import { useServices } from './use-services';

interface ZodFormOptions<TInput extends FieldValues, TOutput> {
  schema: z.ZodType<TOutput, TInput>;
  /** Give a field without a default the value `undefined`: a missing key counts as an edit. */
  defaultValues: NoInfer<DefaultValues<TInput>>;
  /** Receives the parsed values. An error that it throws becomes the form's root error. */
  onSubmit: (values: NoInfer<TOutput>) => unknown;
  /** Errors of `onSubmit` that appear beside a field instead, with their code as the error's `type`. */
  fieldByErrorCode?: Partial<Record<ErrorCode, NoInfer<FieldPath<TInput>>>>;
}

/** Metro loads `@hookform/resolvers/zod` as CommonJS, which would bundle react-hook-form twice. */
function createResolver<TInput extends FieldValues, TOutput>(
  schema: z.ZodType<TOutput, TInput>,
): Resolver<TInput, unknown, TOutput> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { error: getValidationMessage });
    if (result.success) return { values: result.data, errors: {} };

    const errorByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorByPath, options) };
  };
}

export function useZodForm<TInput extends FieldValues, TOutput>({
  schema,
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}: ZodFormOptions<TInput, TOutput>) {
  const { errorReporter } = useServices();
  // A second press can arrive before the form's `isSubmitting` state has rendered.
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);
  const form = useForm<TInput, unknown, TOutput>({
    defaultValues,
    resolver: createResolver(schema),
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error: unknown) {
    const { code } = toCallableError(error);
    if (code === 'unexpected') errorReporter.report(error);
    const fieldName = fieldByErrorCode[code] ?? 'root';
    form.setError(fieldName, { type: code, message: getErrorMessage(error) });
  }

  async function submitValues(values: TOutput) {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  /** The user can leave the form while it waits, which cancels the submission. */
  async function validateAndSubmit(): Promise<void> {
    const isPrepared = await waitForPreparations(form.control);
    if (isPrepared && isMountedRef.current) await form.handleSubmit(submitValues)();
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await validateAndSubmit().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  return { form, control: form.control, submitForm };
}
