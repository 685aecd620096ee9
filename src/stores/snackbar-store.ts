import { create } from 'zustand';

type SnackbarAction = { label: string; onPress: () => void };

type SnackbarState = {
  snackbar: { message: string; action?: SnackbarAction } | null;
};

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null }));

export function showSnackbar(message: string, action?: SnackbarAction) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

export function dismissSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
