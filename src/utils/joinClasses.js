import { clsx } from "clsx";
import { twMerge } from "tailwind-merge";

export const joinClasses = (...classes) => twMerge(clsx(classes));
