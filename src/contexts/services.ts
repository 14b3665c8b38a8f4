import { createContext, useContext } from 'react';
import type { Books } from '../services/books/books';
import type { Device } from '../services/device/types';

export interface Services {
  books: Books;
  device: Device;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('BooksProvider is missing above this component.');
  return services;
}

export const useBooks = (): Books => useServices().books;
export const useDevice = (): Device => useServices().device;
