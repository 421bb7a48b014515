import { createApp } from '../../App';
import { bootPhone } from './bootPhone';

void bootPhone(createApp);
