import { render } from '@testing-library/react-native';

import { DialogHost } from '@/components/ui/dialog-host';
import { ToastHost } from '@/components/ui/toast-host';
import { DialogProvider } from '@/contexts/dialog-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { ToastProvider } from '@/contexts/toast-context';

export function KitProviders({ children }) {
  return (
    <ThemeProvider preference="dark">
      <ToastProvider>
        <DialogProvider>
          {children}
          <ToastHost />
          <DialogHost />
        </DialogProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

export function renderComponent(element) {
  return render(element, { wrapper: KitProviders });
}
