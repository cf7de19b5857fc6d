import { useEffect, useRef, useState } from 'react';

import type { Home } from '@/domain/home/home.typings';
import { useServices } from '@/hooks/useServices';
import type { KnownHub } from '@/store/connectionStore';

import {
  enterHome,
  requestAccess,
  type Grant,
  type SignInForm,
  type SignInProblem,
} from './signIn';

export type SignIn = ReturnType<typeof useSignIn>;

/** With a known hub, its home is kept and there is none to pick. */
export function useSignIn(known: KnownHub | undefined) {
  const services = useServices();
  const [form, setForm] = useState<SignInForm>({
    address: known?.localUrl ?? '',
    remote: known?.remoteUrl ?? '',
    token: '',
    remember: false,
  });
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const [grant, setGrant] = useState<Grant | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isBlocked, setIsBlocked] = useState(false);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function pick({ hub }: Grant, { name }: Home) {
    const failure = await enterHome(services, { ...hub, name }, form);
    setProblem(failure);
    if (failure) setGrant(null);
  }

  async function connect() {
    if (isBusy) return;
    setIsBusy(true);
    setProblem(null);
    const outcome = await requestAccess(services, form, known?.homeId, () => isShown.current);
    setIsBusy(false);
    if (!outcome || !isShown.current) return;
    if ('cause' in outcome) {
      setProblem(outcome);
      setIsBlocked(outcome.cause === 'denied');
    } else if (known && outcome.homes[0]) {
      await pick(outcome, outcome.homes[0]);
    } else {
      setGrant(outcome);
    }
  }

  return {
    form,
    problem,
    grant,
    isBusy,
    isBlocked,
    connect,
    pick,
    edit: (change: Partial<SignInForm>) => setForm((before) => ({ ...before, ...change })),
    returnToForm() {
      setGrant(null);
      setIsBlocked(false);
    },
  };
}
