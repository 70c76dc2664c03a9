import { createSlice } from '@reduxjs/toolkit';

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: {},
  reducers: {},
});
