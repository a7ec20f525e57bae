import { API_PORT } from './addresses';
import { startInstallation } from './installation';

export default function startSeededInstallation() {
  return startInstallation(API_PORT);
}
