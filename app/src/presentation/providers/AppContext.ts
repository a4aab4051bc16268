import { createContext } from 'react';
import type { AppViews } from '../../domain/adapters/app-views';
import type { AppServices } from '../../infrastructure/services/app-services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);
export const ViewsContext = createContext<AppViews | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useViews(): AppViews {
  return useRequiredContext(ViewsContext, 'ViewsContext');
}
