import type { HealthAccess } from '@/types/health';

export function canReadHealth(access: HealthAccess): boolean {
  return access === 'granted' || access === 'readOnly';
}

export function canWriteHealth(access: HealthAccess): boolean {
  return access === 'granted' || access === 'writeOnly';
}
