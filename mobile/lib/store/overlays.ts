import { create } from 'zustand';

export interface Toast {
  text: string;
  isError?: boolean;
  onPress?: () => void;
}

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, where "Cancel" could be read as yes. */
  decline?: string;
  danger?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (yes: boolean) => void }) | null;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null }));

export function toast(text: string, options: Omit<Toast, 'text'> = {}): void {
  useOverlays.setState({ toast: { text, ...options } });
}

/** In place of `Alert.alert`, which does nothing on the web. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(yes);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
