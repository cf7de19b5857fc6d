import { create } from 'zustand';

import type { StorageProblem } from '@/services/storage';

export interface Toast {
  /** One sentence. */
  text: string;
  /** Marks it as a failure. */
  isProblem?: boolean;
  /** Offers to take the action back, for ten seconds. */
  onUndo?: () => void;
}

export interface Question {
  /** The question itself. */
  title: string;
  /** What follows from a yes. */
  message?: string;
  /** The verb on the button that says yes. */
  confirmLabel: string;
  /** Asks for a code as well. */
  codeFormat?: 'number' | 'text';
}

export interface Answer {
  /** Set if the question asked for one. */
  code?: string;
}

export interface OpenQuestion extends Question {
  /** Null is a no. */
  answer(answer: Answer | null): void;
}

interface PromptState {
  /** One with an undo and one without at most, so that a failure never hides an undo. */
  toasts: Toast[];
  /** Oldest first. The first is on screen. */
  questions: OpenQuestion[];
  /** Not yet acknowledged. */
  storageProblems: StorageProblem[];
  /** The accessory whose controls are open. */
  controlsId: string | null;
}

const UNDO_MS = 10_000;
const TOAST_MS = 4_000;

export const usePromptStore = create<PromptState>(() => ({
  toasts: [],
  questions: [],
  storageProblems: [],
  controlsId: null,
}));

export function showToast(toast: Toast): void {
  usePromptStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => !shown.onUndo !== !toast.onUndo), toast],
  }));
  setTimeout(() => dismissToast(toast), toast.onUndo ? UNDO_MS : TOAST_MS);
}

export function dismissToast(toast: Toast): void {
  usePromptStore.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown !== toast) }));
}

/** Resolves null unless the user says yes. */
export function ask(question: Question): Promise<Answer | null> {
  return new Promise((resolve) => {
    const asked = {
      ...question,
      answer(answer: Answer | null) {
        usePromptStore.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== asked),
        }));
        resolve(answer);
      },
    };
    usePromptStore.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

export function reportStorageProblem(problem: StorageProblem): void {
  usePromptStore.setState(({ storageProblems }) => ({
    storageProblems: [...new Set([...storageProblems, problem])],
  }));
}

export function dismissStorageProblem(): void {
  usePromptStore.setState(({ storageProblems }) => ({ storageProblems: storageProblems.slice(1) }));
}

export function openControls(accessoryId: string): void {
  usePromptStore.setState({ controlsId: accessoryId });
}

export function closeControls(): void {
  usePromptStore.setState({ controlsId: null });
}

/** Nothing asked about one home may be answered in another. */
export function clearPrompts(): void {
  for (const question of usePromptStore.getState().questions) question.answer(null);
  usePromptStore.setState({ toasts: [], controlsId: null });
}
