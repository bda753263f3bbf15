import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const StoresContext = createContext(null);

function hookFor(name) {
  return function useNamedStore(selector) {
    return useStore(useContext(StoresContext)[name], selector);
  };
}

export const useAccess = hookFor("access");
export const useAlarms = hookFor("alarms");
export const useAlerts = hookFor("alerts");
export const useLog = hookFor("log");
export const useMapAreas = hookFor("mapAreas");
export const useMessages = hookFor("messages");
export const useSettings = hookFor("settings");
export const useStatus = hookFor("status");
export const useVips = hookFor("vips");
export const useWifi = hookFor("wifi");
export const useZones = hookFor("zones");

export const useDevice = () => useContext(StoresContext).device;
export const useWords = () => useContext(StoresContext).words;
