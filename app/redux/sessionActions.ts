import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds a member's data resets itself on this action. */
export const clearMemberState = createAction('session/clearMemberState');
