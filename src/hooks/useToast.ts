import { useAppStore } from '@/store/StoresContext';

export function useToast(): (message: string, onUndo?: () => void) => void {
  return useAppStore('toast', state => state.showToast);
}
