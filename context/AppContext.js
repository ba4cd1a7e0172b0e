import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use } from "react";

const ServicesContext = createContext(null);
const StoresContext = createContext(null);

export function AppProvider({ services, stores, children }) {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

export const useServices = () => use(ServicesContext);
export const useStores = () => use(StoresContext);
