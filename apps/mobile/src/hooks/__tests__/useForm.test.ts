import '@/lib/i18n';

import { line, phone } from '@makerspace/domain/fields';
import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';

import { ApiError } from '@makerspace/sync/api-error';

import { useForm } from '../useForm';

const schema = z.object({ title: line(5), phone });
const VALID = { title: ' Kite ', phone: '077 123 4567' };
const renderForm = () => renderHook(() => useForm(schema, { title: '', phone: '' })).result;

test('errors appear beside their fields on submitting, and follow what is typed', async () => {
  const form = renderForm();
  const save = jest.fn();
  act(() => form.current.field('phone').onChange('0112345678'));
  expect(form.current.errors).toEqual({});

  await act(() => form.current.submit(save));
  expect(save).not.toHaveBeenCalled();
  expect(form.current.errors).toEqual({
    title: 'Fill this in.',
    phone: expect.stringContaining('Sri Lankan mobile number'),
  });

  act(() => form.current.set({ title: 'Too long', phone: VALID.phone }));
  expect(form.current.errors).toEqual({ title: 'Use at most 5 characters.' });
});

test('a double tap saves the cleaned values once', async () => {
  const form = renderForm();
  const save = jest.fn();
  act(() => form.current.set(VALID));
  await act(() => Promise.all([form.current.submit(save), form.current.submit(save)]));
  expect(save.mock.calls).toEqual([[{ title: 'Kite', phone: '+94771234567' }]]);
  expect(form.current.dirty).toBe(false);
});

test('a refused save is shown, and keeps what was typed', async () => {
  const form = renderForm();
  const refusal = new ApiError({ code: 'invalid_input', message: '', fields: ['title'] }, 400);
  act(() => form.current.set(VALID));
  await act(() => form.current.submit(() => Promise.reject(refusal)));
  expect(form.current).toMatchObject({
    values: VALID,
    dirty: true,
    busy: false,
    failure: expect.stringContaining('not valid'),
    errors: { title: 'Check this and try again.' },
  });
});
