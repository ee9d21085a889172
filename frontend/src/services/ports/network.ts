export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): void;
}
