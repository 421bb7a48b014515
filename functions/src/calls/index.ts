import { answerCall, declineCall, endCall, getCallStatus, renewCall } from './callHandlers';
import { startCall } from './startCall';
import { sweepCalls } from './sweepCalls';

export const callHandlers = {
  startCall,
  getCallStatus,
  answerCall,
  declineCall,
  renewCall,
  endCall,
};

export const callSweeps = { sweepCalls: { schedule: 'every 1 minutes', run: sweepCalls } };
