import '@/i18n/i18n';

import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 40, bottom: 20, left: 0, right: 0 }}>
      <PaperProvider>{children}</PaperProvider>
    </SafeAreaInsetsContext>
  );
}

export function renderWithProviders(element) {
  return render(element, { wrapper: Providers });
}
