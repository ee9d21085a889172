// UNBUILT
import type { Network } from '@/services/ports/network';

export const systemNetwork: Network = {};
