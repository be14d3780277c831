import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the API when the app is built');

registerApp(createPhoneServices(apiUrl));
