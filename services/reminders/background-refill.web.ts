// A closed page runs nothing.
export {};
