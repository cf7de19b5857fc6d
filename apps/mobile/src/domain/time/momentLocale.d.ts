// moment ships its locales without declarations.
declare module 'moment/locale/it';
