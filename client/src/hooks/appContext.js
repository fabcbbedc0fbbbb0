import { createContext, useContext, useState } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

export const useAppContext = () => useContext(AppContext);

export const useServices = () => useAppContext().services;

export const useDeviceState = (selector) => useStore(useAppContext().deviceStore, selector);

export const usePreference = (selector) => useStore(useAppContext().preferenceStore, selector);

/** One id for the life of a form, so that submitting it again creates no duplicate. */
export const useRecordId = () => useState(useServices().crypto.createId)[0];
