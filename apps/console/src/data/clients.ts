import { createClient } from '@sdt/client';
import { api as memberApi } from '@sdt/core';
import { staffApi } from '@sdt/core/staff';
import { getToken } from './identity';

const options = { baseUrl: location.origin, getToken, getLocale: () => 'en' };

/** Curators are members too, and search cities and venues as members do. */
export const api = createClient(memberApi, options);
export const staff = createClient(staffApi, options);
